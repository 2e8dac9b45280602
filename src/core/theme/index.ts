export * from './color-scheme';
export * from './contrast';
export * from './tokens';
export * from './use-layout';
