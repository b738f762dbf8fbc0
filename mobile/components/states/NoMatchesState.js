import EmptyState from './EmptyState';

const NoMatchesState = ({ searchText }) => (
  <EmptyState
    icon="search-outline"
    tone="neutral"
    title="No matches"
    message={`Nothing matches “${searchText.trim()}”. Check the spelling or try fewer words.`}
  />
);

export default NoMatchesState;
