module.exports = require('../frontend/metro.config');
