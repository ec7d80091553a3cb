import { bundleServer } from './bundle-server';

await bundleServer('dist/server');
console.log('Built dist/server.');
