const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { createMetroConfig } = require('../config/createMetroConfig');

// Expo serves `public` only from inside the project directory.
cpSync(join(__dirname, '../public'), join(__dirname, 'public'), { recursive: true });

// Metro's cache keys hold paths relative to the project directory. An export therefore uses the
// repository's root, and reuses the modules that the production export has transformed.
const isExport = process.env.NODE_ENV === 'production';
module.exports = createMetroConfig(isExport ? join(__dirname, '..') : __dirname);
