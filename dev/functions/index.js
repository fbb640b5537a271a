const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { createFunctions } = require('../../functions/src/createFunctions');
const { createPhotoRepository } = require('../../functions/src/media/photoRepository');
const { createDevEngines } = require('./createDevEngines');
const { createDevSettingsFunction, withAnalysisFailureSwitch } = require('./devSettings');

initializeApp();
const firestore = getFirestore();

module.exports = {
  ...createFunctions({
    photoRepository: withAnalysisFailureSwitch(createPhotoRepository(firestore), firestore),
    engines: createDevEngines(),
  }),
  devSettings: createDevSettingsFunction(firestore),
};
