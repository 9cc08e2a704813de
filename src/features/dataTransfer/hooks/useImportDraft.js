import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '../../../components';
import { useServices } from '../../../runtime';
import { useFilePicker } from '../../files';
import { previewImport, startImport } from '../api/dataTransferApi';

/**
 * Holds the picked file of an import of `source`, its preview, and the user's `choices` about it.
 * Picking another file clears the choices.
 */
export function useImportDraft(source) {
  const navigation = useNavigation();
  const { fileSystem } = useServices();
  const { pickDocuments } = useFilePicker();
  const [choices, setChoices] = useState({});
  const [uploadProgress, setUploadProgress] = useState(0);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Cancels the upload in progress, and returns the options of the next one. */
  function restartUpload(params) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return { params, signal: controllerRef.current.signal, onProgress: setUploadProgress };
  }

  const previewMutation = useMutation({
    mutationFn: ({ file, params }) => previewImport(fileSystem, source, file, restartUpload(params)),
  });
  const file = previewMutation.variables?.file;
  const importMutation = useMutation({
    mutationFn: (params) => startImport(fileSystem, source, file, restartUpload(params)),
  });

  async function pickFile() {
    const [pickedFile] = await pickDocuments();
    if (pickedFile) {
      setChoices({});
      previewMutation.mutate({ file: pickedFile });
    }
  }

  function submitImport(params) {
    importMutation.mutate(params, {
      onSuccess: (job) => navigation.replace('ImportProgress', { importId: job.id }),
      onError: showErrorToast,
    });
  }

  return {
    file,
    preview: previewMutation.data,
    error: previewMutation.error,
    isPreviewing: previewMutation.isPending,
    isSubmitting: importMutation.isPending,
    uploadProgress,
    choices,
    updateChoices: (changes) => setChoices({ ...choices, ...changes }),
    pickFile,
    requestPreview: (params) => previewMutation.mutate({ file, params }),
    retryPreview: () => previewMutation.mutate(previewMutation.variables),
    submitImport,
  };
}
