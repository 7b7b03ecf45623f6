const { relative } = require('node:path');

module.exports = (file) => Boolean(file) && !relative(__dirname, file).includes('node_modules');
