import { buildMailUrl, buildPhoneUrl } from './contactUrls';

test('a phone URL keeps only what can be dialled', () => {
  expect(buildPhoneUrl('+48 (600) 100-200')).toBe('tel:+48600100200');
});

test('an address cannot add parameters to a mail URL', () => {
  expect(buildMailUrl('anna?bcc=x@example.com')).toBe('mailto:anna%3Fbcc%3Dx@example.com');
});
