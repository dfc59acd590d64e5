module.exports = require('../scripts/metroFor.cjs')(__dirname)
