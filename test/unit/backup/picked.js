export const picked = text => ({
  sizeBytes: Buffer.byteLength(text),
  read: async () => text,
});
