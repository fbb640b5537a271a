module.exports = {
  facts: require('./facts.json'),
  texts: { en: require('./en.json'), fr: require('./fr.json') },
};
