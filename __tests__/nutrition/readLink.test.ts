import type { LinkParams } from '@/lib/nutrition/linkParams';
import { readLink } from '@/lib/nutrition/readLink';

function parseLink(params: LinkParams) {
  return readLink(params, (link) => ({
    basis: link.readOption('basis', ['eaten', 'dry']) ?? 'eaten',
    groups: link.readOptionList('groups', ['fruit', 'nut']),
    isSignificant: link.readFlag('significant'),
  }));
}

test('valid values are applied in any letter case', () => {
  expect(parseLink({ basis: 'DRY', groups: 'Nut, fruit,', significant: 'true' })).toEqual({
    view: { basis: 'dry', groups: ['fruit', 'nut'], isSignificant: true },
    ignoredParams: [],
  });
});

test('invalid values take their defaults and are reported', () => {
  expect(parseLink({ basis: 'wet', groups: 'nut,candy', significant: 'maybe' })).toEqual({
    view: { basis: 'eaten', groups: ['nut'], isSignificant: false },
    ignoredParams: ['basis=wet', 'groups=candy', 'significant=maybe'],
  });
});

test('an unknown parameter is reported', () => {
  expect(parseLink({ bases: 'dry' }).ignoredParams).toEqual(['bases=dry']);
});

test('tracking parameters and empty values are not reported', () => {
  expect(parseLink({ utm_source: 'mail', fbclid: 'x', basis: '' }).ignoredParams).toEqual([]);
});
