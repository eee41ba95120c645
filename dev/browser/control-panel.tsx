import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { FakeServices } from '../create-fake-services';
import type { ExportedFile } from '../exported-file';
import type { FakePhone } from '../fake-phone';
import { CONTROL_GROUPS } from './controls';
import { getObjectUrl } from './object-url';
import { parsePhoneValue } from './url-parameters';

const FIRST_LAUNCH_URL = '/?cameraPermission=undetermined&locationAccess=undetermined';

interface ControlProps {
  phone: FakePhone;
  name: string;
  options: string[];
}

function Control({ phone, name, options }: ControlProps): ReactNode {
  const state: Record<string, unknown> = useStore(phone);
  const selectedOption = options.find((text) => shallow(parsePhoneValue(name, text), state[name]));
  return (
    <label>
      {name}
      <select
        aria-label={name}
        value={selectedOption ?? ''}
        onChange={({ target }) => phone.setState({ [name]: parsePhoneValue(name, target.value) })}
      >
        {selectedOption === undefined && <option value="">from the URL</option>}
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function FileLink({ fileName, bytes }: ExportedFile): ReactNode {
  if (fileName.endsWith('.pdf')) {
    return (
      <a href={getObjectUrl(bytes, 'text/html')} target="_blank" rel="noreferrer">
        {fileName} (opens as a page to print)
      </a>
    );
  }
  return (
    <a href={getObjectUrl(bytes, 'image/jpeg')} download={fileName}>
      {fileName}
    </a>
  );
}

function FileList({ title, files }: { title: string; files: StoreApi<ExportedFile[]> }): ReactNode {
  const currentFiles = useStore(files);
  return (
    <section aria-label={title}>
      <h2>{`${title} (${currentFiles.length})`}</h2>
      <ul>
        {currentFiles.map((file, index) => (
          <li key={index}>
            <FileLink {...file} />
          </li>
        ))}
      </ul>
    </section>
  );
}

interface ControlPanelProps {
  phone: FakePhone;
  services: FakeServices;
}

export function ControlPanel({ phone, services }: ControlPanelProps): ReactNode {
  return (
    <aside className="panel">
      <button onClick={() => window.location.assign('/')}>Restart app</button>
      <button onClick={() => window.location.assign(FIRST_LAUNCH_URL)}>Reinstall app</button>
      <FileList title="Saved photos" files={services.photoLibrary.photos} />
      <FileList title="Shared files" files={services.sharing.sharedFiles} />
      {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
        <section key={title}>
          <h2>{title}</h2>
          {Object.entries(controls).map(([name, options]) => (
            <Control key={name} phone={phone} name={name} options={options} />
          ))}
        </section>
      ))}
    </aside>
  );
}
