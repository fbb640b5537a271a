import auth from './auth.json';
import common from './common.json';
import farms from './farms.json';
import fields from './fields.json';
import guide from './guide.json';
import history from './history.json';
import notes from './notes.json';
import result from './result.json';
import scan from './scan.json';
import settings from './settings.json';

export const fr = { auth, common, farms, fields, guide, history, notes, result, scan, settings };
