// Stands in for global.css, which only Metro can compile. The browser tests check colours and layout.
module.exports = {};
