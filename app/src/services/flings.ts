// Refs for a view that takes drags. Only a browser needs them.

export function stopFlings(_view: unknown): void {}

export function stopSidewaysFlings(_view: unknown): void {}
