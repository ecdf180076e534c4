module.exports = require('@cahier/mobile/metro-base')(__dirname);
