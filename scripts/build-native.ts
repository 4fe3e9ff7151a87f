import { exportApp } from './expo';

// Bundling needs no platform SDK, and catches imports that only the web accepts. Hermes' compiler has no Linux Arm build.
exportApp('native', ['--platform', 'android', '--platform', 'ios', '--no-bytecode']);
