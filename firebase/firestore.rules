rules_version = '2';

// The learner writes what they did, and the server writes what it earned.
// Whatever is not granted here is closed to clients, and reached only through a function.
// An update can meet a document that is still at an earlier version, so a newer field is read with `get`.
service cloud.firestore {
  match /databases/{database}/documents {
    match /predictorWeights/{courseId} {
      allow get: if request.auth != null;
    }

    // Only the outline. A course's parts hold answer keys, so they come through a function.
    match /courses/{courseId} {
      allow get: if request.auth != null;
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // A token outlives its account by up to an hour.
      function mayWrite() {
        return isOwner() && exists(/databases/$(database)/documents/users/$(uid));
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      function hasExactly(data, fields) {
        return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
      }

      function isText(value, longest) {
        return value is string && value.size() <= longest;
      }

      // Rules have no loops. Splitting the joined list again shows that each item is text with no space in it.
      function isListOf(value, pattern, longest) {
        return value == [] || (value is list && value.size() <= longest && value.join(' ').split(' ') == value
          && value.join(' ').matches(pattern + '( ' + pattern + ')*'));
      }

      function isIdList(value, longest) {
        return isListOf(value, '[A-Za-z0-9][A-Za-z0-9_-]{0,199}', longest)
          && !value.hasAny(['constructor', 'hasOwnProperty', 'isPrototypeOf', 'propertyIsEnumerable',
            'toLocaleString', 'toString', 'valueOf']);
      }

      function isId(value) {
        return isIdList([value], 1);
      }

      function isDate(value) {
        return value is string && value.matches('20([02468][048]|[13579][26])-02-29|20[0-9]{2}-('
          + '(0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)');
      }

      function isWhole(value, least, most) {
        return value is int && value >= least && value <= most;
      }

      function isInstant(value) {
        return isWhole(value, 0, 4102444800000);
      }

      function isSubset(value, allowed) {
        return value is list && value.hasOnly(allowed) && value.toSet().size() == value.size();
      }

      function isCharacter(value) {
        return value in ['navigator', 'builder', 'analyst', 'storyteller', 'coach', 'explorer',
          'questioner', 'apprentice', 'detective', 'artist', 'gardener', 'mentor'];
      }

      // A device whose sign-in has gone can see that the account has too, and erase its own copy.
      allow get: if isOwner() || resource == null;
      allow update: if isOwner() && changesOnly(['displayName'])
        && isText(request.resource.data.displayName, 60) && request.resource.data.displayName.trim().size() > 0;

      match /{collection}/{id} {
        allow read: if isOwner();
      }

      // When each field of another document was last chosen. Only its owner's devices use it.
      match /choiceTimes/{name} {
        allow create, update: if mayWrite() && hasExactly(request.resource.data, ['v', 'times'])
          && request.resource.data.v == 1
          && request.resource.data.times is map && request.resource.data.times.size() <= 10000;
      }

      match /profile/main {
        function isDisplay(value) {
          return value is map && value.keys().hasOnly(['theme', 'textScale', 'reducedMotion'])
            && value.get('theme', 'dark') in ['dark', 'light']
            && value.get('textScale', 1) >= 0.5 && value.get('textScale', 1) <= 3
            && value.get('reducedMotion', null) in [true, false, null];
        }

        function isMockChoices(value) {
          return value is map && value.keys().hasOnly(['inSections', 'timed', 'extraPercent'])
            && value.get('inSections', false) is bool && value.get('timed', false) is bool
            && isWhole(value.get('extraPercent', 0), 0, 100);
        }

        function isAdjustments(value) {
          return value is map && value.values().hasOnly([true, false, null]) && isIdList(value.keys(), 40);
        }

        function isProfile(profile) {
          return isSubset(profile.preferences, ['audio', 'visual', 'reading', 'handsOn'])
            && isSubset(profile.supportNeeds, ['adhd', 'dyslexia', 'autism', 'dyscalculia'])
            && (profile.supportConsentAt == null ? profile.supportNeeds == [] : isInstant(profile.supportConsentAt))
            && profile.get('aiConsent', null) in [true, false, null]
            && isText(profile.careerGoal, 200)
            && (profile.careerJobId == null || isId(profile.careerJobId))
            && isAdjustments(profile.get('adjustments', {}))
            && isDisplay(profile.get('display', {}))
            && isMockChoices(profile.get('mockChoices', {}))
            && profile.puzzleAnswers is map && isIdList(profile.puzzleAnswers.keys(), 100)
            // An answer can be empty, and splitting drops an empty last item.
            && isListOf(profile.puzzleAnswers.values().concat(['0']), '[0-9]{0,8}', 101)
            && isWhole(profile.discoverCard, 0, 15) && profile.discoverFinished is bool
            && isInstant(profile.resetAt)
            && isInstant(profile.updatedAt);
        }

        allow update: if mayWrite() && isProfile(request.resource.data)
          && changesOnly(['preferences', 'supportNeeds', 'supportConsentAt', 'careerGoal', 'careerJobId',
            'adjustments', 'display', 'mockChoices', 'puzzleAnswers', 'discoverCard', 'discoverFinished',
            'aiConsent', 'resetAt', 'updatedAt']);
      }

      match /profile/skills {
        allow update: if mayWrite() && changesOnly(['held', 'pastJobs'])
          && isIdList(request.resource.data.get('pastJobs', []), 10)
          && request.resource.data.held is map
          && isIdList(request.resource.data.held.keys(), 3000)
          && request.resource.data.held.values().hasOnly([true, false]);
      }

      // Rules cannot look inside each mark. Only its owner's devices use them, and they ignore a bad one.
      match /profile/route {
        function isStartingPoint(start) {
          return start.keys().hasOnly(['statedOn', 'age', 'nation', 'english', 'maths', 'highest', 'science',
              'holds', 'needsToEarn'])
            && isDate(start.statedOn)
            && start.get('age', null) in [null, '17', '18', '19-20', '21-23', '24+']
            && start.get('nation', 'england') in ['england', 'scotland', 'wales', 'northernIreland']
            && [start.get('english', 'none'), start.get('maths', 'none')].hasOnly(['gcsePass', 'gcseLow',
              'functional2', 'functional1', 'overseas', 'none', 'unknown'])
            && start.get('highest', 'none') in ['none', 'level1', 'level2', 'level3', 'level4', 'degree',
              'overseasSchool', 'overseasDegree', 'unknown']
            && start.get('science', null) in [true, false, null]
            && isIdList(start.get('holds', []), 50) && start.get('needsToEarn', false) is bool;
        }

        function isRoute(route) {
          return route.keys().hasOnly(['v', 'start', 'jobId', 'wayId', 'marks']) && route.v == 1
            && (route.get('start', null) == null || isStartingPoint(route.start))
            && (route.get('jobId', null) == null || isId(route.jobId))
            && (route.get('wayId', null) == null || isId(route.wayId))
            && isIdList(route.get('marks', {}).keys(), 300);
        }

        allow create, update: if mayWrite() && isRoute(request.resource.data);
      }

      match /profile/likes {
        function isAnswers(answers, allowed, longest) {
          return answers is map && isIdList(answers.keys(), longest) && answers.values().hasOnly(allowed);
        }

        allow create, update: if mayWrite() && request.resource.data.keys().hasOnly(['v', 'activities', 'jobs'])
          && request.resource.data.v == 1
          && isAnswers(request.resource.data.get('activities', {}), ['no', 'maybe', 'yes'], 100)
          && isAnswers(request.resource.data.get('jobs', {}), ['saved', 'notForMe', null], 1000);
      }

      // Rules cannot look inside each entry. Only its owner's devices use them, and they ignore a bad one.
      match /profile/cv {
        function isCv(cv) {
          return cv.keys().hasOnly(['v', 'name', 'email', 'phone', 'town', 'profile', 'entries', 'hidden']) && cv.v == 1
            && isText(cv.get('name', ''), 60) && isText(cv.get('email', ''), 254) && isText(cv.get('phone', ''), 30)
            && isText(cv.get('town', ''), 60) && isText(cv.get('profile', ''), 600)
            && isIdList(cv.get('entries', {}).keys(), 1000) && isIdList(cv.get('hidden', {}).keys(), 1000)
            && cv.get('hidden', {}).values().hasOnly([true, false]);
        }

        allow create, update: if mayWrite() && isCv(request.resource.data);
      }

      match /pathways/{pathwayId} {
        function isExamReport(report) {
          return hasExactly(report, ['examDate', 'outcome', 'saidOn'])
            && isDate(report.examDate) && isDate(report.saidOn)
            && report.outcome in ['passed', 'notPassed', 'waiting', 'notTaken'];
        }

        function isPlan(plan) {
          return isSubset(plan.weekdays, [1, 2, 3, 4, 5, 6, 7]) && plan.weekdays.size() > 0
            && isListOf(plan.timeSlots, '([01][0-9]|2[0-3]):[0-5][0-9]', 4) && plan.timeSlots.size() > 0
            && plan.sessionMinutes in [5, 10, 20, 30]
            && plan.pace in ['light', 'steady', 'intensive']
            && isSubset(plan.moduleIds, resource.data.moduleIds) && plan.moduleIds.hasAll(resource.data.moduleIds)
            && (plan.examDate == null || isDate(plan.examDate))
            && (!('examReport' in plan) || isExamReport(plan.examReport))
            && isCharacter(plan.characterId) && plan.get('putAway', false) is bool
            && isDate(plan.startDate) && isDate(plan.projectedEnd);
        }

        // Only the server completes a pathway, and a completed one stays so.
        function isOwnStatus(status) {
          return status == resource.data.status
            || (status in ['active', 'paused'] && resource.data.status != 'completed');
        }

        // A learner can tick any skill, so this gives nothing away. An assigned pathway is never a draft.
        function isOwnHeld(conceptIds) {
          return conceptIds == resource.data.heldConceptIds
            || (resource.data.status == 'draft' && isIdList(conceptIds, 3000))
            || (resource.data.status != 'completed' && isSubset(conceptIds, resource.data.heldConceptIds));
        }

        allow update: if mayWrite() && isPlan(request.resource.data) && isOwnStatus(request.resource.data.status)
          && isOwnHeld(request.resource.data.heldConceptIds)
          && changesOnly(['weekdays', 'timeSlots', 'sessionMinutes', 'pace', 'moduleIds', 'examDate',
            'characterId', 'status', 'startDate', 'projectedEnd', 'heldConceptIds', 'putAway', 'examReport']);
      }

      match /sessionLogs/{logId} {
        function isEarlierWork(work) {
          return hasExactly(work, ['lessonIds', 'revisitedConceptIds'])
            && isIdList(work.lessonIds, 12) && isIdList(work.revisitedConceptIds, 12);
        }

        function isMockPlace(mock) {
          return hasExactly(mock, ['paperId', 'partId', 'minutesLeft'])
            && isId(mock.paperId) && isId(mock.partId) && isWhole(mock.minutesLeft, 0, 240);
        }

        // Rules cannot look inside each answer or message, so the server checks those before it counts a log.
        function isSessionLog(log) {
          return hasExactly(log, ['v', 'id', 'userId', 'kind', 'pathwayId', 'courseId', 'segmentId', 'characterId',
              'startedAt', 'endedAt', 'localDate', 'localHour', 'minutes', 'completed', 'lessonIds',
              'revisitedConceptIds', 'answers', 'messages', 'pendingSync'].concat('earlier' in log ? ['earlier'] : [])
              .concat('mock' in log ? ['mock'] : [])
              .concat(log.get('retaken', null) is bool ? ['retaken'] : []))
            && (!('earlier' in log) || isEarlierWork(log.earlier))
            && (!('mock' in log) || isMockPlace(log.mock))
            && log.v == 1 && log.id == logId && isId(logId) && log.userId == uid && log.pendingSync == true
            && log.kind in ['lesson', 'revision', 'placement', 'selfStudy', 'cards', 'mock']
            && (log.pathwayId == null || isId(log.pathwayId)) && isId(log.courseId)
            && (log.segmentId == null || isId(log.segmentId)) && isCharacter(log.characterId)
            && isInstant(log.startedAt) && isInstant(log.endedAt)
            && isDate(log.localDate) && isWhole(log.localHour, 0, 23) && isWhole(log.minutes, 0, 120)
            && log.completed is bool
            && isIdList(log.lessonIds, 12) && isIdList(log.revisitedConceptIds, 12)
            && log.answers is list && log.answers.size() <= 80
            && log.messages is list && log.messages.size() <= 60;
        }

        allow create: if mayWrite() && isSessionLog(request.resource.data);
      }

      match /topicRatings/{pathwayId} {
        allow create, update: if mayWrite() && isId(pathwayId) && hasExactly(request.resource.data, ['v', 'ratings'])
          && request.resource.data.v == 1 && request.resource.data.ratings is map
          && isIdList(request.resource.data.ratings.keys(), 3000)
          && request.resource.data.ratings.values().hasOnly(['notYet', 'partly', 'confident']);
      }

      // A card's schedule comes from the learner's own grades, and earns nothing.
      match /studyCards/{cardId} {
        function isMemory(memory) {
          return hasExactly(memory, ['stability', 'difficulty', 'reviewedAt', 'dueAt'])
            && memory.stability > 0 && memory.stability <= 36500 && memory.difficulty >= 1 && memory.difficulty <= 10
            && isInstant(memory.reviewedAt) && isInstant(memory.dueAt);
        }

        function isCard(card) {
          return hasExactly(card, ['v', 'id', 'pathwayId', 'topicId', 'front', 'back', 'createdAt', 'memory', 'removed'])
            && card.v == 1 && card.id == cardId && isId(cardId) && isId(card.pathwayId) && isId(card.topicId)
            && isText(card.front, 300) && isText(card.back, 1000) && isInstant(card.createdAt)
            && (card.memory == null || isMemory(card.memory)) && card.removed is bool;
        }

        allow create: if mayWrite() && isCard(request.resource.data);
        allow update: if mayWrite() && isCard(request.resource.data) && changesOnly(['front', 'back', 'memory', 'removed']);
      }

      // The server checks each file, and removes an entry with its files.
      match /evidenceEntries/{entryId} {
        function isEntry(entry) {
          return hasExactly(entry, ['v', 'id', 'pathwayId', 'title', 'addedAt', 'localDate', 'evidence', 'skillIds', 'standardIds'])
            && entry.v == 1 && entry.id == entryId && isId(entryId) && isId(entry.pathwayId)
            && isText(entry.title, 120) && isInstant(entry.addedAt) && isDate(entry.localDate)
            && entry.evidence is list && entry.evidence.size() <= 20
            && isIdList(entry.skillIds, 30) && isIdList(entry.standardIds, 30);
        }

        allow create: if mayWrite() && isEntry(request.resource.data);
      }

      match /attempts/{attemptId} {
        function areTexts(texts) {
          return isText(texts[0], 4000) && isText(texts[1], 4000) && isText(texts[2], 4000) && isText(texts[3], 4000);
        }

        // No score, verdict or pass mark can be among these fields. The server checks each answer and file.
        function isSubmission(work) {
          return hasExactly(work, ['v', 'id', 'userId', 'pathwayId', 'assessmentId', 'type', 'status', 'number',
              'submittedAt', 'localDate', 'bankVersion', 'briefVersion', 'answers', 'texts', 'stepsDone', 'evidence', 'skillIds'])
            && work.v == 1 && work.id == attemptId && isId(attemptId) && attemptId.size() <= 64 && work.userId == uid
            && isId(work.pathwayId) && isId(work.assessmentId)
            && work.type in ['quiz', 'scenario', 'portfolio', 'practical']
            && work.status == (work.type == 'quiz' ? 'submitted' : 'marking')
            && isWhole(work.number, 1, 100000) && isInstant(work.submittedAt) && isDate(work.localDate)
            && (work.bankVersion == null || isId(work.bankVersion))
            && (work.briefVersion == null || isWhole(work.briefVersion, 0, 9007199254740991))
            && work.answers is list && work.answers.size() <= 60
            && work.texts is list && work.texts.size() <= 4 && areTexts(work.texts.concat(['', '', '', '']))
            && isIdList(work.stepsDone, 10) && isIdList(work.skillIds, 30)
            && work.evidence is list && work.evidence.size() <= 20;
        }

        function isOpenToDispute(attempt) {
          return attempt.type != 'quiz' && attempt.status in ['passed', 'failed', 'needsReview']
            && attempt.dispute == null && attempt.decision == null;
        }

        // Ticks, not marks: the server decides whether they count, and adds them up.
        function isSelfMark(ticks, attempt) {
          return attempt.status in ['failed', 'needsReview'] && attempt.get('guide', null) != null
            && attempt.get('selfMark', null) == null && attempt.decision == null
            && hasExactly(ticks, ['madeIds', 'mistakeIds']) && isIdList(ticks.madeIds, 36) && isIdList(ticks.mistakeIds, 24);
        }

        allow create: if mayWrite() && isSubmission(request.resource.data);
        allow update: if mayWrite() && changesOnly(['dispute']) && isOpenToDispute(resource.data)
          && hasExactly(request.resource.data.dispute, ['note']) && isText(request.resource.data.dispute.note, 1000);
        allow update: if mayWrite() && changesOnly(['selfMark']) && isSelfMark(request.resource.data.selfMark, resource.data);
      }
    }
  }
}
