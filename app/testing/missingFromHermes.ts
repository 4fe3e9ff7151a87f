// Node and browsers have all of these, so no test would notice one in the app. This file is compiled and never run: it
// fails the type check if the compiler's settings, or a library's types, let one in.

// @ts-expect-error Hermes lacks it.
[1].toSorted();
// @ts-expect-error Hermes lacks it.
Object.groupBy([1], String);
// @ts-expect-error Hermes lacks it.
new Set().union(new Set());
// @ts-expect-error Hermes lacks it.
new Map().values().toArray();
