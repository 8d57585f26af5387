const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { createMetroConfig } = require('../metro.base');

// Expo serves `public` only from inside the project directory.
cpSync(join(__dirname, '../public'), join(__dirname, 'public'), { recursive: true });

module.exports = createMetroConfig(__dirname);
