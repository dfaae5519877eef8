// Stands for global.css. Styles are checked in the browser tests.
export {};
