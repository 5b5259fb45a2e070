import { createMailtoUrl } from './mailto';

it('keeps special characters inside the subject and body of a mailto URL', () => {
  const url = createMailtoUrl('a+b@oakline.example', { subject: 'A&bcc=x', body: '50% #1\nEnd' });

  expect(url).toBe('mailto:a%2Bb@oakline.example?subject=A%26bcc%3Dx&body=50%25%20%231%0D%0AEnd');
});
