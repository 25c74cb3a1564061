import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

// Libraries ship their own browser files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Reanimated needs its Babel plugin over all that uses it, libraries included. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\/\.vite\//},
      code: /['"]worklet['"]|react-native-(worklets|reanimated|gesture-handler)/,
    },
    handler: async (code: string, filename: string) => {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: import.meta.dirname,
    define,
    plugins: [worklets],
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    oxc: {jsx: {runtime: 'automatic' as const}},
    // The dropdown imports type names as if they were values.
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: {extensions},
        transform: {define},
        shimMissingExports: true,
      },
    },
    build: {
      outDir: '../build/web',
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {shimMissingExports: true},
    },
  };
});
