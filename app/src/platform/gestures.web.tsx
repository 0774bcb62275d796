export * from './plainGestures';
