// The app's own configuration, with its paths led back to the folder above.
module.exports = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', '"../'));
