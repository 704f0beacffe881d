rules_version = '2';

// An owner sends files to uploads/. On submission the server checks each one and moves it to evidence/,
// where no client can write. A manager reads evidence only through a function.
service firebase.storage {
  match /b/{bucket}/o {
    match /users/{uid}/{folder}/{fileId} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid}/uploads/{fileId} {
      // The account must still exist, because a token outlives it by up to an hour.
      allow create, update: if request.auth != null && request.auth.uid == uid
        && request.resource.size <= 20 * 1024 * 1024
        && request.resource.contentType.matches('image/jpeg|image/png|application/pdf')
        && firestore.exists(/databases/(default)/documents/users/$(uid));
    }
  }
}
