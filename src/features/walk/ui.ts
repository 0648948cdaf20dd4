export * from './lifecycle/ui';
