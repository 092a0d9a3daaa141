export * from './ai';
export * from './allowance';
export * from './auth';
export * from './entitlement';
export * from './errors';
export * from './languages';
export * from './period';
export * from './speech';
