import { attemptRef, readAttempt } from '@stepwell/backend/assessments/attempts';
import { clearUploads } from '@stepwell/backend/assessments/clearUploads';
import { makeDeleteEvidence } from '@stepwell/backend/assessments/deleteEvidence';
import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { makeFileEvidence } from '@stepwell/backend/assessments/fileEvidence';
import { makeMarkScenario } from '@stepwell/backend/assessments/markScenario';
import { DEFAULT_AI_LIMITS } from '@stepwell/domain/ai/budget';
import {
  evidencePath,
  filesFolder,
  MAX_ACCOUNT_BYTES,
  MAX_FILE_BYTES,
  uploadPath,
  type EvidenceFile,
} from '@stepwell/domain/assessments/evidence';
import { DAY_MS } from '@stepwell/domain/core/dates';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { disputeAttempt, handIn, markAttempt, selfMarkAttempt } from '../../dev/seed/attempts';
import { withAssessments } from '../support/assessmentBackend';
import { freshBackend } from '../support/backend';
import { startModelServer, type ModelRequest } from '../support/modelServer';
import { anEntry } from '../support/ownRecords';

const { ports, taking } = await withAssessments(freshBackend());
const { db, files } = ports;
const server = await startModelServer();
const withModel = {
  ...ports,
  marker: modelMarker(server.model),
  aiLimits: { ...DEFAULT_AI_LIMITS, marking: 1 },
};

const texts = ['Throw it away.'];
const fullMarks =
  (confidence: number) =>
  ({ text }: ModelRequest) => {
    const ids = [...text.matchAll(/"id":"([\w-]+)","title"/g)].map(([, id]) => id);
    return { json: { criteria: ids.map((id) => ({ id, marks: 2, quotes: ['throw it away'] })), confidence } };
  };

afterAll(server.close);
beforeEach(() => {
  server.reset();
  server.respondWith(fullMarks(0.9));
});

describe('a scenario', () => {
  it('asks the model once for a double tap, and not again for the same answer', async () => {
    const { caller, prepare, result } = await taking('scenario');
    const submission = await prepare({ texts });
    await attemptRef(db, submission).create(submission);
    await Promise.all([1, 2].map(() => markAttempt(withModel, caller, submission)));
    expect(await result()).toMatchObject({ attempts: 1, bestScore: 100 });
    expect(await handIn(withModel, caller, await prepare({ texts: [' throw  it away. '] }))).toMatchObject({
      score: 100,
      number: 2,
    });
    expect(server.requests).toHaveLength(1);
  });

  it('waits unscored while the marker fails, and then resumes on the same allowance', async () => {
    const { caller, prepare, result } = await taking('scenario');
    const submission = await prepare({ texts });
    server.willReply({ json: { grade: 80 } }, { json: { score: 140 } });
    await expect(handIn(withModel, caller, submission)).rejects.toMatchObject({ kind: 'unavailable' });
    expect(await readAttempt(db, caller.uid, submission.id)).toMatchObject({
      status: 'marking',
      score: null,
      texts,
    });
    expect(await result()).toBeUndefined();
    expect(await markAttempt(withModel, caller, submission)).toMatchObject({ status: 'passed' });
    await expect(handIn(withModel, caller, await prepare())).rejects.toMatchObject({ kind: 'limit' });
  });

  it('earns nothing from a mark that needs review, and can be resubmitted', async () => {
    const { caller, prepare, submit, result, concept } = await taking('scenario');
    server.respondWith(fullMarks(0.4));
    expect(await handIn(withModel, caller, await prepare({ texts }))).toMatchObject({
      status: 'needsReview',
    });
    expect(await result()).toEqual({ attempts: 1, bestScore: null, passedOn: null });
    expect(await concept()).toBeNull();
    expect(await submit({ number: 40 })).toMatchObject({ status: 'passed', number: 2 });
  });

  it('moves mastery once for the same words, and again for new ones', async () => {
    const { caller, prepare, concept } = await taking('scenario');
    const mark = async (text) =>
      handIn({ ...withModel, aiLimits: DEFAULT_AI_LIMITS }, caller, await prepare({ texts: [text] }));
    for (const text of ['Throw it away.', 'throw it away!', 'Throw it away. Throw it away.'])
      await mark(text);
    expect((await concept()).mastery).toBeCloseTo(0.3);
    await mark('It is unsafe, so throw it away.');
    expect((await concept()).mastery).toBeCloseTo(0.51);
  });

  it('is marked afresh once when queried, with the reason as data', async () => {
    const { caller, prepare, result } = await taking('scenario');
    const generous = { ...withModel, aiLimits: DEFAULT_AI_LIMITS };
    server.respondWith(fullMarks(0.4));
    const doubtful = await handIn(generous, caller, await prepare({ texts }));
    server.respondWith(fullMarks(0.9));
    expect(await disputeAttempt(generous, caller, doubtful, 'I have dyslexia. I did say it.')).toMatchObject({
      status: 'passed',
      lookedAgain: true,
    });
    await markAttempt(generous, caller, doubtful);
    expect(server.requests).toHaveLength(2);
    expect(server.requests[1].text).toMatch(/name="query">.*I did say it/);
    expect(server.requests[1].text).not.toContain('dyslexia');
    expect(await result()).toMatchObject({ attempts: 1, passedOn: '2027-01-11' });
  });

  it('is left to its owner with no model, and their pass shows no skill until a marker agrees', async () => {
    const { caller, prepare, submit, result, concept } = await taking('scenario');
    const submission = await prepare();
    await attemptRef(db, submission).create(submission);
    await makeMarkScenario(withModel).run(caller, { attemptId: submission.id, withoutModel: true });
    const unmarked = await readAttempt(db, caller.uid, submission.id);
    expect(unmarked).toMatchObject({ status: 'needsReview', reviewReason: 'noMarker', score: null });
    expect(await selfMarkAttempt(withModel, caller, unmarked)).toMatchObject({
      status: 'passed',
      score: 100,
    });
    expect(server.requests).toHaveLength(0);
    expect(await result()).toMatchObject({ selfMarked: true, bestScore: null });
    expect(await concept()).toMatchObject({ mastery: 0, shownOn: null, proof: { basis: 'selfMarked' } });

    await submit();
    expect(await result()).not.toHaveProperty('selfMarked');
    const copied = await submit({ texts: [unmarked.guide.goodAnswer[0].text] });
    expect(copied).toMatchObject({ status: 'notCounted', problem: expect.stringContaining('own words') });
  });

  it('reaches the model without the learner’s name, address or condition', async () => {
    const { caller, prepare } = await taking('scenario');
    const personal = [`I am Sam (${caller.email}) and I have dyslexia. Throw it away.`];
    const attempt = await handIn(withModel, caller, await prepare({ texts: personal }));
    expect(attempt).toMatchObject({ score: 100, texts: personal });
    expect(server.requests[0]?.text).not.toMatch(/\bSam\b|example\.test|dyslexia/);
  });

  it('is kept unmarked if its task was rewritten after the download', async () => {
    const { caller, prepare, result } = await taking('scenario');
    const toOldTask = { ...(await prepare({ texts })), briefVersion: 1 };
    expect(await handIn(withModel, caller, toOldTask)).toMatchObject({
      status: 'notCounted',
      score: null,
      texts,
    });
    expect(await result()).toBeUndefined();
  });

  it('cannot stand in for a quiz', async () => {
    const { caller, prepare } = await taking('quiz');
    const disguised = { ...(await prepare()), type: 'scenario', status: 'marking', texts } as const;
    await expect(handIn(ports, caller, disguised)).rejects.toMatchObject({ kind: 'invalid' });
  });
});

describe('evidence', () => {
  const PDF = Buffer.from('%PDF-1.7 rota');
  async function upload(uid: string, content: Buffer | null, id = 'rota'): Promise<EvidenceFile> {
    if (content) await files.write(uploadPath(uid, id), content);
    return {
      kind: 'file',
      id,
      stepId: null,
      name: 'Rota.pdf',
      mime: 'application/pdf',
      sizeBytes: content?.length ?? 1,
    };
  }

  it('is moved out of the owner’s reach, so a later upload cannot swap it', async () => {
    const { caller, submit } = await taking('portfolio');
    const evidence = [await upload(caller.uid, PDF)];
    expect(await submit({ evidence })).toMatchObject({ status: 'passed' });
    await upload(caller.uid, Buffer.from('%PDF-1.7 swap'));
    expect(await submit({ evidence })).toMatchObject({ status: 'passed' });
    expect(await files.read(evidencePath(caller.uid, 'rota'))).toEqual(PDF);
    expect(await files.list(filesFolder(caller.uid))).toEqual([evidencePath(caller.uid, 'rota')]);
    await files.removeAll(filesFolder(caller.uid));
    expect(await files.list(filesFolder(caller.uid))).toEqual([]);
  });

  it('is refused when the account is full, though files that it holds can be used again', async () => {
    const { caller, submit } = await taking('portfolio');
    const held = await upload(caller.uid, PDF);
    await submit({ evidence: [held] });
    const [kept] = await files.matching(evidencePath(caller.uid, '*'));
    const full = vi.spyOn(files, 'matching').mockResolvedValue([{ ...kept, sizeBytes: MAX_ACCOUNT_BYTES }]);
    const refused = await submit({ evidence: [held, await upload(caller.uid, PDF, 'more')] });
    expect(refused).toMatchObject({ status: 'notCounted', problem: expect.stringContaining('500 MB') });
    expect(await files.list(filesFolder(caller.uid))).toEqual([kept.path]);
    expect(await submit({ evidence: [held] })).toMatchObject({ status: 'passed' });
    full.mockRestore();
  });

  it('can be deleted by its owner from every attempt that holds it, once none is waiting', async () => {
    const { caller, submit, prepare } = await taking('portfolio');
    const old = await upload(caller.uid, PDF);
    const first = await submit({ evidence: [old] });
    const added = await upload(caller.uid, PDF, 'added');
    const second = await prepare({ evidence: [old, added] });
    await attemptRef(db, second).create(second);
    const deleteAs = (who) => makeDeleteEvidence(ports).run(who, { attemptId: first.id });

    await expect(deleteAs(caller)).rejects.toThrow('waiting to be checked');
    await markAttempt(ports, caller, second);
    await expect(deleteAs((await taking('portfolio')).caller)).rejects.toThrow('not here');
    await deleteAs(caller);
    await deleteAs(caller);
    expect(await files.list(filesFolder(caller.uid))).toEqual([evidencePath(caller.uid, added.id)]);
    expect(await readAttempt(db, caller.uid, second.id)).toMatchObject({
      status: 'passed',
      evidence: [{ text: `Deleted file: ${old.name}` }, added],
    });
  });

  it('is cleared after a week if no attempt came for it', async () => {
    const { caller, submit } = await taking('portfolio');
    await submit({ evidence: [await upload(caller.uid, PDF)] });
    await upload(caller.uid, PDF, 'abandoned');
    async function filesAfter(days: number) {
      await clearUploads({ files, now: () => Date.now() + days * DAY_MS });
      return files.list(filesFolder(caller.uid));
    }
    expect(await filesAfter(6)).toHaveLength(2);
    expect(await filesAfter(8)).toEqual([evidencePath(caller.uid, 'rota')]);
  });

  it('cannot be removed by describing it wrongly in a later attempt', async () => {
    const { caller, submit } = await taking('portfolio');
    const file = await upload(caller.uid, PDF);
    await submit({ evidence: [file] });
    expect(await submit({ evidence: [{ ...file, mime: 'image/jpeg' }] })).toMatchObject({
      status: 'notCounted',
    });
    expect(await files.read(evidencePath(caller.uid, 'rota'))).toEqual(PDF);
  });

  it.each([
    ['not a photo or a PDF', Buffer.from('PK\x03\x04')],
    ['up to 20 MB', Buffer.concat([PDF], MAX_FILE_BYTES + 1)],
    ['is empty', Buffer.alloc(0)],
    ['did not arrive', null],
  ])('is checked again by the server: %s', async (reason, content) => {
    const { caller, submit, result } = await taking('portfolio');
    const attempt = await submit({ evidence: [await upload(caller.uid, content)] });
    expect(attempt).toMatchObject({
      status: 'notCounted',
      score: null,
      problem: expect.stringContaining(reason),
    });
    expect(await files.list(filesFolder(caller.uid))).toEqual([]);
    expect(await result()).toBeUndefined();
  });

  it('is kept and removed with an entry in the record, which cannot touch an attempt’s files', async () => {
    const { caller, submit } = await taking('portfolio');
    const handedIn = await upload(caller.uid, PDF);
    await submit({ evidence: [handedIn] });
    const own = await upload(caller.uid, PDF, 'entry-rota');
    const ref = db.doc(`users/${caller.uid}/evidenceEntries/e`);
    await ref.set({ ...anEntry('e'), evidence: [own, handedIn] });
    await makeFileEvidence(ports).run(caller, { entryId: 'e', action: 'keep' });
    expect(await files.read(evidencePath(caller.uid, own.id))).toEqual(PDF);
    expect(await submit({ evidence: [own] })).toMatchObject({ status: 'notCounted' });
    await makeFileEvidence(ports).run(caller, { entryId: 'e', action: 'remove' });
    expect(await files.list(filesFolder(caller.uid))).toEqual([evidencePath(caller.uid, 'rota')]);
    expect((await ref.get()).exists).toBe(false);
  });

  it('is limited to ten files', async () => {
    const { caller, submit } = await taking('portfolio');
    const evidence = await Promise.all(
      Array.from({ length: 11 }, (_, place) => upload(caller.uid, PDF, `f${place}`)),
    );
    expect((await submit({ evidence })).problem).toContain('up to 10 files');
  });

  it('must be complete for a practical, which then passes without moving mastery', async () => {
    const { submit, concept } = await taking('practical');
    expect((await submit({ evidence: [] })).problem).toBe('Add evidence to steps 2, 5 and 6.');
    expect(await submit()).toMatchObject({ status: 'passed', number: 1 });
    expect(await concept()).toMatchObject({ mastery: 0, shownOn: '2027-01-11' });
  });
});
