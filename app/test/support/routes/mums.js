import { buildId, TEST_START_TIME } from '../builders';

export const buildMumPost = ({
  author = { id: buildId(), firstName: 'Amira', photo: null },
  ...overrides
} = {}) => ({
  id: buildId(),
  parentId: null,
  authorId: author.id,
  author,
  text: 'Where do you go when it pours?',
  createdAt: TEST_START_TIME.toISOString(),
  ...overrides,
});

export const buildMumThread = overrides =>
  buildMumPost({
    topic: 'Rainy day ideas',
    replyCount: 0,
    lastPostedAt: TEST_START_TIME.toISOString(),
    ...overrides,
  });

const listPosts = ({ state, params }) => ({
  items: state.mumPosts.filter(post => post.parentId === (params.id ?? null)),
  nextCursor: null,
});

const addPost =
  buildPost =>
  ({ state, params, body }) => {
    const { id, firstName } = state.me;
    const author = { id, firstName, photo: null };
    state.mumPosts.unshift(
      buildPost({ ...body, author, parentId: params.id ?? null }),
    );
    return state.mumPosts[0];
  };

export const mumsRoutes = {
  createState: () => ({ mumPosts: [] }),

  routes: {
    'GET /mum-posts': listPosts,
    'POST /mum-posts': addPost(buildMumThread),
    'GET /mum-posts/:id': ({ state, params }) =>
      state.mumPosts.find(post => post.id === params.id),
    'GET /mum-posts/:id/replies': listPosts,
    'POST /mum-posts/:id/replies': addPost(buildMumPost),
  },
};
