import { useState, type FormEvent } from 'react';
import { getErrorMessage, isNetworkError, isValidationError } from '../../api';
import { Button } from '../components/buttons';
import { Field } from '../components/field';
import { BrandHeader } from '../components/headers';
import { Notice } from '../components/notice';
import { formatPairingCode, isCompletePairingCode, parseServerUrl } from '../pairing-input';
import { usePairMutation } from '../queries';

const MESSAGES = {
  incompleteCode: 'Enter all eight characters of the code.',
  invalidAddress: 'Enter the https address shown in the app.',
  unreachable: 'Can’t reach that server. Check the address and your connection.',
};

export function PairingView({ savedServerUrl }: { savedServerUrl: string }) {
  const [code, setCode] = useState('');
  const [address, setAddress] = useState(savedServerUrl);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pairing = usePairMutation();
  const serverUrl = parseServerUrl(address);

  function submitForm(event: FormEvent) {
    event.preventDefault();
    setIsSubmitted(true);
    if (serverUrl && isCompletePairingCode(code)) pairing.mutate({ serverUrl, code });
  }

  function clearErrors() {
    setIsSubmitted(false);
    if (pairing.isError) pairing.reset();
  }

  function getCodeError() {
    if (isSubmitted && !isCompletePairingCode(code)) return MESSAGES.incompleteCode;
    return isValidationError(pairing.error) ? getErrorMessage(pairing.error) : null;
  }

  function getAddressError() {
    if (isSubmitted && !serverUrl) return MESSAGES.invalidAddress;
    return isNetworkError(pairing.error) ? MESSAGES.unreachable : null;
  }

  const codeError = getCodeError();
  const addressError = getAddressError();

  return (
    <form className="form" onSubmit={submitForm} onChange={clearErrors}>
      <BrandHeader status="Not connected" />
      <main className="scroller content">
        <section className="hero">
          <h1>Bring your whole library</h1>
          <p>Import the tours on any page. No host login needed.</p>
        </section>
        <ol className="steps">
          <li>On your phone, open Panokeep’s Settings.</li>
          <li>Choose Browser extension and get a code.</li>
          <li>Enter the code here.</li>
        </ol>
        <Field
          label="Pairing code"
          className="code-input"
          placeholder="XXXX-XXXX"
          autoFocus
          value={code}
          onChange={(event) => setCode(formatPairingCode(event.target.value))}
          error={codeError}
        />
        <Field
          label="Server address"
          inputMode="url"
          placeholder="Shown below the code in the app"
          value={address}
          onChange={(event) => setAddress(event.target.value)}
          error={addressError}
        />
        {pairing.isError && !codeError && !addressError && (
          <Notice tone="danger">{getErrorMessage(pairing.error)}</Notice>
        )}
      </main>
      <footer className="action-bar">
        <Button type="submit" disabled={pairing.isPending}>
          {pairing.isPending ? 'Connecting…' : 'Connect'}
        </Button>
      </footer>
    </form>
  );
}
