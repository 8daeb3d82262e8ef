// Takes away what Hermes lacks, so that code which needs it fails here as it would on a phone.
for (const name of ['crypto', 'Temporal', 'Worker', 'DOMParser', 'Buffer', 'Iterator']) {
  delete globalThis[name];
}
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
for (const helper of Object.getOwnPropertyNames(iteratorPrototype)) {
  if (helper !== 'constructor') delete iteratorPrototype[helper];
}

const intlOnHermes = ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!intlOnHermes.includes(name)) delete Intl[name];
}

globalThis.TextDecoder = class extends TextDecoder {
  constructor(encoding = 'utf-8', options) {
    if (!/^utf-?8$/i.test(encoding)) throw new RangeError(`Unknown encoding: ${encoding}`);
    super(encoding, options);
  }
};

globalThis.Blob = class extends Blob {
  constructor(parts = [], options) {
    if (parts.some((part) => typeof part !== 'string' && !(part instanceof Blob))) {
      throw new Error('React Native cannot make a Blob from bytes');
    }
    super(parts, options);
  }
};

// On Hermes this gives an empty array for a Set or an iterator, and says nothing.
const TypedArray = Object.getPrototypeOf(Float64Array);
const { from } = TypedArray;
TypedArray.from = function (source, ...rest) {
  return from.call(this, source.length === undefined ? [] : source, ...rest);
};
