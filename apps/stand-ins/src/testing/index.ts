export * from './customer.ts';
export * from './driver.ts';
export * from './loyalty.ts';
export * from './socket.ts';
export * from './test-demo.ts';
export * from './trips.ts';
