const app = require('@cahier/mobile/app.json');

// The app's own settings, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(app).replaceAll('./assets/', '../../apps/mobile/assets/'));
