export const DEMO_EMAIL = 'hello@wrenandwhisk.example';
