import type { Callable, InputOf, OutputOf } from '@stepwell/domain/core/callable';
import type { Reminder } from '@stepwell/domain/pathways/reminders';
import type { Narrator } from './narrator';

type Unsubscribe = () => void;

export type Provider = 'Apple' | 'Google';

/** What a provider's sign-in page gives back. */
export interface ProviderProof {
  provider: Provider;
  idToken: string;
  rawNonce?: string;
  /** Apple's token has no name. It gives one beside the token, the first time only. */
  name?: string;
  /** From Apple. For five minutes, it can end this app's link to the Apple Account. */
  revocation?: { code: string; bundleId: string };
}

/** Opens a provider's sign-in page. Null if the person closes it. */
export type AskProvider = () => Promise<ProviderProof | null>;

/** Whoever runs this copy of Stepwell, and answers for its learners' data. */
export interface Operator {
  name: string;
  email: string;
}

export interface SignedInUser {
  uid: string;
  email: string;
  /** The name that a federated provider gave, if any. */
  name: string;
  hasPassword: boolean;
  providers: Provider[];
}

/** Every method rejects with a Failure whose message can be shown. */
export interface Auth {
  watch(listener: (user: SignedInUser | null) => void): Unsubscribe;
  /** Also emails a link that verifies the address. */
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithProvider(proof: ProviderProof): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  sendVerification(): Promise<void>;
  /** Asks the server, until the answer is yes. */
  isEmailVerified(): Promise<boolean>;
  /** Renews the sign-in before a sensitive change. */
  confirmIdentity(proof: { password: string } | ProviderProof): Promise<void>;
  changePassword(password: string): Promise<void>;
  /** Emails a link to the new address. Nothing changes until that is opened. */
  changeEmail(email: string): Promise<void>;
  /** Tells `watch` of any change made elsewhere. After a new address or password, that is a sign-out. */
  refresh(): Promise<void>;
  /** Ends the provider's link to Stepwell, where the provider requires that of a deleted account. */
  revoke(proof: ProviderProof): Promise<void>;
  /** Asks the server whether deleting this account has begun. */
  isBeingDeleted(): Promise<boolean>;
  signOut(): Promise<void>;
}

export type DocumentData = Record<string, unknown>;

export interface ListQuery {
  /** Each field must have one of the listed values. */
  where?: Record<string, readonly (string | number | boolean)[]>;
  newestBy?: string;
  limit: number;
}

/** Firestore and the callables. Every method rejects with a Failure, and none waits for ever. */
export interface Server {
  call<C extends Callable>(callable: C, input: InputOf<C>): Promise<OutputOf<C>>;
  read(path: string): Promise<DocumentData | null>;
  /** Documents by id. */
  list(path: string, query: ListQuery): Promise<Record<string, DocumentData>>;
  /** Creates the document, or merges into it. Maps merge by key, and lists are replaced. */
  write(path: string, data: DocumentData): Promise<void>;
  /** Reads one document, then makes the writes that `decide` gives, by path, as one transaction. */
  readThenWrite(
    path: string,
    decide: (stored: DocumentData | null) => Record<string, DocumentData>,
  ): Promise<void>;
}

/** Where evidence files are kept. */
export interface FileStorage {
  upload(
    path: string,
    file: { uri: string; mime: string },
    onProgress: (share: number) => void,
  ): Promise<void>;
  /** An address that this device can show or save. */
  addressOf(path: string): Promise<string>;
}

/** One account's own folder on this device. A write either happens whole or rejects. */
export interface DeviceStore {
  read(folder: string, name: string): Promise<string | null>;
  write(folder: string, name: string, text: string): Promise<void>;
  /** Copies a picked file in, so that it outlives the picker's temporary copy. */
  keepFile(folder: string, name: string, uri: string): Promise<void>;
  /** The address of a kept file, or null if it is not here. */
  fileUri(folder: string, name: string): Promise<string | null>;
  list(folder: string): Promise<{ name: string; bytes: number }[]>;
  remove(folder: string, name: string): Promise<void>;
  /** Tells the listener of each file that another browser tab writes or removes. */
  watchOtherTabs(listener: (folder: string, name: string) => void): Unsubscribe;
  /** Removes everything. Later writes are ignored, so that nothing in flight brings data back. */
  erase(): Promise<void>;
}

export interface Network {
  /** Tells the listener now, and at each change, whether the device has a connection. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export type ReminderAccess = 'granted' | 'denied' | 'unsupported';

export interface Reminders {
  access(options: { ask: boolean }): Promise<ReminderAccess>;
  /** Afterwards, exactly these are pending. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  watchTaps(listener: (pathwayId: string | null) => void): Unsubscribe;
}

/** Everything that the entry point hands to the app. */
export interface Services {
  auth: Auth;
  /** Only those that work in this build, on this device. */
  askProvider: Partial<Record<Provider, AskProvider>>;
  operator: Operator;
  server: Server;
  files: FileStorage;
  openStore(uid: string): DeviceStore;
  /** The uid of each account that has a store on this device. */
  storedAccounts(): Promise<string[]>;
  network: Network;
  narrator: Narrator;
  reminders: Reminders;
  newId(): string;
}
