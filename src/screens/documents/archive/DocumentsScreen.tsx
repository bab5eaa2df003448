import {useCallback, useState} from 'react';
import {Banner} from '../../../components/Banner';
import {QueryList} from '../../../components/list/QueryList';
import {SearchBox} from '../../../components/list/SearchBox';
import {AboveKeyboard} from '../../../components/ScrollScreen';
import type {EmptyStateProps} from '../../../components/States';
import {isFiltering, useArchive} from '../../../hooks/archive';
import {useIsVoid} from '../../../hooks/documents';
import {useSettled} from '../../../hooks/useSettled';
import type {ScreenProps} from '../../../types/routes';
import {DocumentCard} from '../DocumentCard';
import {DocumentFilters, type TypeAndDays} from './DocumentFilters';

const noDocuments: EmptyStateProps = {
  icon: 'description',
  title: 'No documents yet',
  hint: 'Each intake and each delivery files its slip here.',
};

const noMatches: EmptyStateProps = {
  icon: 'search-off',
  title: 'No documents found',
  hint: 'Try other words, another type or other dates.',
};

export const DocumentsScreen = ({navigation}: ScreenProps<'Documents'>) => {
  const [searched, setSearched] = useState('');
  const [typeAndDays, setTypeAndDays] = useState<TypeAndDays>({
    type: null,
    from: null,
    to: null,
  });
  const filter = {...typeAndDays, q: useSettled(searched.trim()) || null};
  const documents = useArchive(filter);
  const isVoid = useIsVoid();
  const isWholeArchive = !isFiltering(filter) && !documents.isFromPhone;
  const open = useCallback(
    (documentId: string) =>
      navigation.navigate('DocumentPreview', {documentId}),
    [navigation],
  );

  return (
    <AboveKeyboard>
      <QueryList
        query={documents}
        header={
          <>
            <SearchBox
              label="Number, supplier or customer"
              value={searched}
              onChange={setSearched}
            />
            <DocumentFilters value={typeAndDays} onChange={setTypeAndDays} />
            {documents.isFromPhone && (
              <Banner
                tone="caution"
                icon="cloud-off"
                text="Showing recent documents only. The whole archive needs a connection."
              />
            )}
          </>
        }
        renderItem={document => (
          <DocumentCard
            document={document}
            isVoid={isVoid(document)}
            onOpen={open}
          />
        )}
        empty={isWholeArchive ? noDocuments : noMatches}
      />
    </AboveKeyboard>
  );
};
