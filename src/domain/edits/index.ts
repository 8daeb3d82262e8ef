export * from './batch';
export * from './edit';
export * from './packaging';
export * from './readings';
export * from './records';
export * from './stage';
export * from './steps';
