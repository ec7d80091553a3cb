export type CoordinatorErrorCode = 'coordinator_not_suspendable';
