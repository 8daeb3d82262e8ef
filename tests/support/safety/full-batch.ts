import { aBatch } from '../batches';

/** A batch that uses every field of data version 1. */
function fullBatch() {
  const batch = aBatch({
    name: 'Kölsch 🍺',
    style: 'Kölsch',
    volumeL: 18.927,
    volumeTyped: { text: '5', unit: 'usGal' },
    targetOg: 1.048,
    targetOgTyped: { text: '12.0', unit: 'P' },
    notes: 'Said "crisp", not [sweet] \\ {yet}\nSecond line',
    brewedOn: '2026-03-01',
    deletedAt: null,
    stamps: { mash: '2026-03-01T09:00:00+01:00', pitch: '2026-03-01T15:00:00+01:00' },
    readings: [
      {
        sg: 1.05,
        role: 'og',
        note: 'Warm sample',
        tempC: 30,
        tempTyped: { text: '86', unit: 'F' },
        sgTyped: { text: '11.9', unit: 'P' },
        hydrometer: { rawSg: 1.048, calibration: '20C' },
      },
      { sg: 1.02, refractometer: { brix: 8, wortFactor: 1.04 } },
      { sg: 1.01, role: 'fg', takenAt: '2026-03-12T23:30:00-08:00' },
    ],
    packaging: {
      count: 40,
      priming: 'sugar',
      primingGrams: 113.398,
      primingTyped: { text: '4', unit: 'oz' },
      packagedAt: '2026-03-14',
      readyOn: '2026-03-28',
      notes: 'Gold caps',
    },
  });
  batch.steps[0].note = '66 °C';
  const tasting = { tastedOn: '2026-03-19', rating: 4, note: 'Still green' };
  return { ...batch, tastings: [{ id: `t${batch.id}`, batchId: batch.id, ...tasting }] };
}

export function threeBatches() {
  return [
    fullBatch(),
    aBatch({ name: 'Porter 3', readings: [{ sg: 1.06 }, { sg: 1.03 }, { sg: 1.018 }] }),
    aBatch({ name: 'Old kit', method: null, readings: [{ sg: 1.04, takenAt: null }] }),
  ];
}
