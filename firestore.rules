rules_version = '2';

// Whatever is not allowed here is denied: hard deletes, `media` and `accountDeletions` included.
// The text and count limits repeat functions/shared/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,64}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isOptionalPosition(lat, lng) {
      return (lat == null && lng == null) || (isInRange(lat, -90, 90) && isInRange(lng, -180, 180));
    }

    function isOptionalDate(value) {
      return value == null || (value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'));
    }

    function isCrop(value) {
      return value in ['maize', 'tomato', 'cassava', 'pepper', 'cabbage', 'cocoa'];
    }

    function isLiveRecord(data, id) {
      return isId(id) && data.id == id && data.updatedAt is int && data.deletedAt == null;
    }

    // Accepted over any stored version, whatever its `updatedAt`: deletion is final.
    function isTombstone(data, id) {
      return hasExactKeys(data, ['id', 'updatedAt', 'deletedAt', 'syncedAt'])
        && isId(id) && data.id == id
        && data.updatedAt is int
        && data.deletedAt is int;
    }

    // The SDK can deliver a timed-out write late. The stored version wins a tie.
    function isNewerThanStored(data) {
      return resource.data.deletedAt == null && data.updatedAt > resource.data.updatedAt;
    }

    function changesOnly(data, keys) {
      return data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // `syncedAt` is the pull cursor, so it must be the server's time.
      function isOwnerWrite() {
        return isOwner() && request.resource.data.syncedAt == request.time;
      }

      function isUser(data) {
        return hasExactKeys(data, ['id', 'providerSubject', 'email', 'displayName', 'createdAt', 'syncedAt'])
          && isId(data.id)
          && data.providerSubject == userId
          && isOptionalText(data.email, 320)
          && isOptionalText(data.displayName, 256)
          && data.createdAt is int;
      }

      allow get: if isOwner();
      allow create: if isOwnerWrite() && isUser(request.resource.data);
      // A phone learns the server's time by writing `syncedAt` and reading it back.
      allow update: if isOwnerWrite() && changesOnly(request.resource.data, ['syncedAt']);

      match /farms/{id} {
        function isFarm(data) {
          return hasExactKeys(data, ['id', 'userId', 'name', 'region', 'unit', 'centroidLat', 'centroidLng',
                                     'createdAt', 'updatedAt', 'deletedAt', 'syncedAt'])
            && isLiveRecord(data, id)
            && data.userId == userId
            && isText(data.name, 60)
            && isOptionalText(data.region, 120)
            && data.unit in ['ha', 'acre']
            && isOptionalPosition(data.centroidLat, data.centroidLng)
            && data.createdAt is int;
        }

        function isFarmEdit(data) {
          return isFarm(data) && isNewerThanStored(data)
            && changesOnly(data, ['name', 'region', 'unit', 'centroidLat', 'centroidLng', 'updatedAt', 'syncedAt']);
        }

        allow read: if isOwner();
        allow create: if isOwnerWrite() && isFarm(request.resource.data);
        allow update: if isOwnerWrite() && isFarmEdit(request.resource.data);
        allow create, update: if isOwnerWrite() && isTombstone(request.resource.data, id);
      }

      match /fields/{id} {
        // `boundary` is a GeoJSON string. 120,000 characters hold 2,000 points at full precision.
        function isField(data) {
          return hasExactKeys(data, ['id', 'farmId', 'name', 'crop', 'boundary', 'areaM2', 'plantedOn',
                                     'createdAt', 'updatedAt', 'deletedAt', 'syncedAt'])
            && isLiveRecord(data, id)
            && isId(data.farmId)
            && isText(data.name, 60)
            && isCrop(data.crop)
            && isText(data.boundary, 120000)
            && isInRange(data.areaM2, 10, 100000000)
            && isOptionalDate(data.plantedOn)
            && data.createdAt is int;
        }

        function isFieldEdit(data) {
          return isField(data) && isNewerThanStored(data)
            && changesOnly(data, ['farmId', 'name', 'crop', 'boundary', 'areaM2', 'plantedOn', 'updatedAt', 'syncedAt']);
        }

        allow read: if isOwner();
        allow create: if isOwnerWrite() && isField(request.resource.data);
        allow update: if isOwnerWrite() && isFieldEdit(request.resource.data);
        allow create, update: if isOwnerWrite() && isTombstone(request.resource.data, id);
      }

      match /notes/{id} {
        function isNote(data) {
          return hasExactKeys(data, ['id', 'fieldId', 'scanId', 'text', 'dueOn', 'status', 'lat', 'lng',
                                     'createdAt', 'updatedAt', 'deletedAt', 'syncedAt'])
            && isLiveRecord(data, id)
            && isId(data.fieldId)
            && isOptionalId(data.scanId)
            && isText(data.text, 2000)
            && isOptionalDate(data.dueOn)
            && data.status in ['open', 'done']
            && isOptionalPosition(data.lat, data.lng)
            && data.createdAt is int;
        }

        function isNoteEdit(data) {
          return isNote(data) && isNewerThanStored(data)
            && changesOnly(data, ['fieldId', 'scanId', 'text', 'dueOn', 'status', 'lat', 'lng', 'updatedAt', 'syncedAt']);
        }

        allow read: if isOwner();
        allow create: if isOwnerWrite() && isNote(request.resource.data);
        allow update: if isOwnerWrite() && isNoteEdit(request.resource.data);
        allow create, update: if isOwnerWrite() && isTombstone(request.resource.data, id);
      }

      match /scans/{id} {
        // A `remoteId` starts with its owner's uid: `<uid>:<scanId>:<index>`.
        function isPhoto(photo) {
          return hasExactKeys(photo, ['id', 'remoteId', 'width', 'height'])
            && isId(photo.id)
            && isText(photo.remoteId, 256) && photo.remoteId.split(':')[0] == userId
            && isInRange(photo.width, 1, 1600)
            && isInRange(photo.height, 1, 1600);
        }

        function isPhotoList(photos) {
          return photos is list && photos.size() >= 1 && photos.size() <= 3
            && isPhoto(photos[0])
            && (photos.size() < 2 || isPhoto(photos[1]))
            && (photos.size() < 3 || isPhoto(photos[2]));
        }

        function isPartOfCrop(part, crop) {
          return part in ['leaf', 'fruit'] || (part == 'pod' && crop in ['cocoa', 'pepper']);
        }

        function isAnalysing(data) {
          return data.status == 'analysing' && data.failureReason == null;
        }

        function isFailed(data) {
          return data.status == 'failed'
            && data.failureReason in ['no_connection', 'timeout', 'permission_denied', 'unauthenticated',
                                      'server_error', 'daily_limit', 'invalid_image', 'missing_photo',
                                      'analysis_error', 'storage_full'];
        }

        function isNewScan(data) {
          return hasExactKeys(data, ['id', 'userId', 'fieldId', 'crop', 'part', 'capturedAt', 'lat', 'lng',
                                     'status', 'failureReason', 'photos', 'analysisRequestId',
                                     'updatedAt', 'deletedAt', 'syncedAt'])
            && isLiveRecord(data, id)
            && data.userId == userId
            && isOptionalId(data.fieldId)
            && isCrop(data.crop)
            && isPartOfCrop(data.part, data.crop)
            && data.capturedAt is int
            && isOptionalPosition(data.lat, data.lng)
            && isAnalysing(data)
            && isPhotoList(data.photos)
            && isId(data.analysisRequestId);
        }

        // Only a new `analysisRequestId` starts an analysis, so a late duplicate of an earlier
        // request must not return a failed scan to `analysing`.
        function isStatusChange(data) {
          return changesOnly(data, ['status', 'failureReason', 'analysisRequestId', 'photos', 'syncedAt'])
            && resource.data.deletedAt == null
            && resource.data.status != 'done'
            && (isFailed(data) || (isAnalysing(data)
              && (resource.data.status == 'analysing' || data.analysisRequestId != resource.data.analysisRequestId)))
            && isId(data.analysisRequestId)
            && isPhotoList(data.photos);
        }

        function isScanEdit(data) {
          return changesOnly(data, ['fieldId', 'updatedAt', 'syncedAt'])
            && isOptionalId(data.fieldId)
            && data.updatedAt is int
            && isNewerThanStored(data);
        }

        allow read: if isOwner();
        allow create: if isOwnerWrite() && isNewScan(request.resource.data);
        allow update: if isOwnerWrite() && (isScanEdit(request.resource.data) || isStatusChange(request.resource.data));
        allow create, update: if isOwnerWrite() && isTombstone(request.resource.data, id);
      }

      match /findings/{id} {
        allow read: if isOwner();
      }
    }
  }
}
