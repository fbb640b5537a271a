const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { createFunctions } = require('./src/createFunctions');
const { createProductionEngines } = require('./src/engine');
const { createPhotoRepository } = require('./src/media/photoRepository');

initializeApp();

module.exports = createFunctions({
  photoRepository: createPhotoRepository(getFirestore()),
  engines: createProductionEngines(),
});
