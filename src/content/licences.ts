export {default as LICENCES} from './generated/licences.json';
