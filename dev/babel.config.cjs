module.exports = require('@gistling/mobile/babel.config.cjs');
