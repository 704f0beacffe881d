const { expo } = require('../frontend/app.json');

// The app's own configuration, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../frontend/assets/'));
