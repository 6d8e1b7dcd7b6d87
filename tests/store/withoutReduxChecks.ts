// The long tests import this first. Redux's development build walks the whole state at each action.
const {NODE_ENV} = process.env;
process.env.NODE_ENV = 'production';
require('@reduxjs/toolkit');
process.env.NODE_ENV = NODE_ENV;
