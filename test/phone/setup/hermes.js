// Node has these and Hermes does not.
delete global.crypto;
delete global.TextDecoder;
delete Intl.PluralRules;
delete Intl.Locale;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
