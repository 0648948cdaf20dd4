export * from './lifecycle/ui';
export * from './progress/ui';
