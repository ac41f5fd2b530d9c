export * from './crew';
export * from './fields';
export * from './fuel';
export * from './log';
export * from './marks';
export * from './routes';
export * from './tracks';
export * from './vessel';
