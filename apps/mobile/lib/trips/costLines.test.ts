import { ACE, BEA, buildStoredTrip, buildVehicle } from '@/test/fixtures';
import { listCostLines } from './costLines';

function summarizeLines(overrides, distanceUnit = 'km') {
  const format = { viewerId: ACE.id, distanceUnit, showCode: false };
  return listCostLines(buildStoredTrip(overrides), format).map(({ label, details, amountCents }) =>
    [label, ...details, amountCents].join(' | ').replace(/\s/g, ' '),
  );
}

describe('listCostLines', () => {
  it('shows the energy used and its price', () => {
    expect(summarizeLines({})).toEqual([
      'Fuel | 100 km at 8 L/100km = 8 L | 8 L × $1.50 per litre | Paid by you | 1200',
    ]);
  });

  it('prices UK MPG in litres', () => {
    const vehicleSnapshot = buildVehicle({ efficiency: 45, efficiencyUnit: 'MPG_UK' });
    const trip = { vehicleSnapshot, oneWayKm: 80.4672, price: 1.459, currency: 'GBP' };
    expect(summarizeLines(trip, 'mi')).toEqual([
      'Fuel | 100 mi at 45 UK MPG = 10.102 L | 10.102 L × £1.459 per litre | Paid by you | 1474',
    ]);
  });

  it('replaces the calculation with a receipt total, even one of zero', () => {
    expect(summarizeLines({ fuelCostOverrideCents: 0 })).toEqual([
      'Fuel | Receipt total | Paid by you | 0',
    ]);
  });

  it('says where the fuel of a trip without a price is counted', () => {
    expect(summarizeLines({ price: null })).toEqual([
      'Fuel | Counted from the group’s fill-ups, not here | 0',
    ]);
  });

  it('lists each extra cost with its payer', () => {
    const extraCosts = [{ kind: 'parking', amountCents: 800, payerId: BEA.id }];
    expect(summarizeLines({ extraCosts })[1]).toBe('Parking | Paid by Bea | 800');
  });
});
