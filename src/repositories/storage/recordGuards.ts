// Generated from RECORD_SCHEMAS by `npm run build:guards`. Do not edit.
const PATTERN_0 = /^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$/;
const PATTERN_1 = /^#[0-9A-F]{6}$/;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isBlueprintsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.source === 'string' && (record.source === 'bundled' || record.source === 'user') &&
    typeof record.title === 'string' && record.title.length >= 1 && record.title.length <= 80 &&
    (record.description === undefined || (typeof record.description === 'string')) &&
    typeof record.category === 'string' && (record.category === 'vehicles' || record.category === 'architecture' || record.category === 'robots' || record.category === 'micro') &&
    typeof record.difficulty === 'string' && (record.difficulty === 'beginner' || record.difficulty === 'intermediate' || record.difficulty === 'advanced' || record.difficulty === 'expert') &&
    typeof record.estMinutes === 'number' && Number.isInteger(record.estMinutes) && record.estMinutes >= 1 && record.estMinutes <= 6000 &&
    typeof record.createdAt === 'string' && PATTERN_0.test(record.createdAt) &&
    typeof record.updatedAt === 'string' && PATTERN_0.test(record.updatedAt)
  );
}

function isPartsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.name === 'string' && record.name.length >= 1 && record.name.length <= 80 &&
    (record.code === undefined || (typeof record.code === 'string' && record.code.length >= 1 && record.code.length <= 40)) &&
    typeof record.colorHex === 'string' && PATTERN_1.test(record.colorHex) &&
    typeof record.quantity === 'number' && Number.isInteger(record.quantity) && record.quantity >= 1 && record.quantity <= 999
  );
}

function isStepsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.index === 'number' && Number.isInteger(record.index) && record.index >= 1 && record.index <= 9007199254740991 &&
    typeof record.text === 'string' && record.text.length >= 1 && record.text.length <= 500 &&
    (record.imageUri === undefined || (typeof record.imageUri === 'string'))
  );
}

function isStepPartsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.stepId === 'string' && record.stepId.length >= 1 &&
    typeof record.partId === 'string' && record.partId.length >= 1 &&
    typeof record.quantity === 'number' && Number.isInteger(record.quantity) && record.quantity >= 1 && record.quantity <= 999
  );
}

function isFavoritesRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.addedAt === 'string' && PATTERN_0.test(record.addedAt)
  );
}

function isSessionsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.state === 'string' && (record.state === 'not_started' || record.state === 'in_progress' || record.state === 'paused' || record.state === 'completed') &&
    typeof record.currentStep === 'number' && Number.isInteger(record.currentStep) && record.currentStep >= 1 && record.currentStep <= 9007199254740991 &&
    typeof record.startedAt === 'string' && PATTERN_0.test(record.startedAt) &&
    typeof record.lastActiveAt === 'string' && PATTERN_0.test(record.lastActiveAt) &&
    typeof record.activeSeconds === 'number' && Number.isInteger(record.activeSeconds) && record.activeSeconds >= 0 && record.activeSeconds <= 9007199254740991 &&
    typeof record.sessionCount === 'number' && Number.isInteger(record.sessionCount) && record.sessionCount >= 1 && record.sessionCount <= 9007199254740991
  );
}

function isPartChecksRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.sessionId === 'string' && record.sessionId.length >= 1 &&
    typeof record.partId === 'string' && record.partId.length >= 1 &&
    typeof record.ready === 'boolean' &&
    (record.checkedAt === undefined || (typeof record.checkedAt === 'string' && PATTERN_0.test(record.checkedAt))) &&
    typeof record.sessionNumber === 'number' && Number.isInteger(record.sessionNumber) && record.sessionNumber >= 1 && record.sessionNumber <= 9007199254740991
  );
}

function isStepLogsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.sessionId === 'string' && record.sessionId.length >= 1 &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.stepId === 'string' && record.stepId.length >= 1 &&
    typeof record.stepIndex === 'number' && Number.isInteger(record.stepIndex) && record.stepIndex >= 1 && record.stepIndex <= 9007199254740991 &&
    typeof record.completedAt === 'string' && PATTERN_0.test(record.completedAt)
  );
}

function isNotesRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.text === 'string' && record.text.length >= 1 && record.text.length <= 2000 &&
    typeof record.updatedAt === 'string' && PATTERN_0.test(record.updatedAt)
  );
}

function isHistoryRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.titleSnapshot === 'string' && record.titleSnapshot.length >= 1 && record.titleSnapshot.length <= 80 &&
    typeof record.category === 'string' && (record.category === 'vehicles' || record.category === 'architecture' || record.category === 'robots' || record.category === 'micro') &&
    typeof record.pieceCount === 'number' && Number.isInteger(record.pieceCount) && record.pieceCount >= 1 && record.pieceCount <= 9007199254740991 &&
    typeof record.estMinutes === 'number' && Number.isInteger(record.estMinutes) && record.estMinutes >= 1 && record.estMinutes <= 9007199254740991 &&
    typeof record.finishedAt === 'string' && PATTERN_0.test(record.finishedAt) &&
    typeof record.activeSeconds === 'number' && Number.isInteger(record.activeSeconds) && record.activeSeconds >= 0 && record.activeSeconds <= 9007199254740991 &&
    typeof record.sessionCount === 'number' && Number.isInteger(record.sessionCount) && record.sessionCount >= 1 && record.sessionCount <= 9007199254740991
  );
}

function isSettingsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    (record.bannerDismissedAt === undefined || (typeof record.bannerDismissedAt === 'string' && PATTERN_0.test(record.bannerDismissedAt))) &&
    typeof record.contentVersion === 'number' && Number.isInteger(record.contentVersion) && record.contentVersion >= 0 && record.contentVersion <= 9007199254740991 &&
    typeof record.fadesEarlierPieces === 'boolean'
  );
}

function isDraftsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.title === 'string' && record.title.length <= 5000 &&
    typeof record.category === 'string' && (record.category === 'vehicles' || record.category === 'architecture' || record.category === 'robots' || record.category === 'micro') &&
    typeof record.difficulty === 'string' && (record.difficulty === 'beginner' || record.difficulty === 'intermediate' || record.difficulty === 'advanced' || record.difficulty === 'expert') &&
    typeof record.estMinutes === 'string' && record.estMinutes.length <= 5000 &&
    (record.pendingPart === undefined || (isObject(record.pendingPart) && typeof record.pendingPart.partId === 'string' && record.pendingPart.partId.length >= 1 && isObject(record.pendingPart.input) && typeof record.pendingPart.input.name === 'string' && record.pendingPart.input.name.length <= 5000 && typeof record.pendingPart.input.code === 'string' && record.pendingPart.input.code.length <= 5000 && typeof record.pendingPart.input.colorHex === 'string' && record.pendingPart.input.colorHex.length <= 5000 && typeof record.pendingPart.input.quantity === 'string' && record.pendingPart.input.quantity.length <= 5000)) &&
    (record.pendingPhotoStepId === undefined || (typeof record.pendingPhotoStepId === 'string' && record.pendingPhotoStepId.length >= 1)) &&
    (record.removedImageUris === undefined || (Array.isArray(record.removedImageUris) && record.removedImageUris.every((item) => typeof item === 'string'))) &&
    typeof record.updatedAt === 'string' && PATTERN_0.test(record.updatedAt)
  );
}

function isDraftStepsRecord(record: unknown): boolean {
  return (
    isObject(record) &&
    typeof record.id === 'string' && record.id.length >= 1 &&
    typeof record.blueprintId === 'string' && record.blueprintId.length >= 1 &&
    typeof record.text === 'string' && record.text.length <= 5000 &&
    (record.imageUri === undefined || (typeof record.imageUri === 'string'))
  );
}

export const RECORD_GUARDS = {
  blueprints: isBlueprintsRecord,
  parts: isPartsRecord,
  draftParts: isPartsRecord,
  steps: isStepsRecord,
  stepParts: isStepPartsRecord,
  draftStepParts: isStepPartsRecord,
  favorites: isFavoritesRecord,
  sessions: isSessionsRecord,
  partChecks: isPartChecksRecord,
  stepLogs: isStepLogsRecord,
  archivedStepLogs: isStepLogsRecord,
  notes: isNotesRecord,
  history: isHistoryRecord,
  settings: isSettingsRecord,
  drafts: isDraftsRecord,
  draftSteps: isDraftStepsRecord,
};
