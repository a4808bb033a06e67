import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SubjectTabs = { Meetings: undefined; Todos: undefined };

export type Routes = {
  SignIn: undefined;
  ResetPassword: { token?: string } | undefined;
  Subjects: undefined;
  SubjectForm: { subjectId?: string } | undefined;
  Subject: { subjectId: string } & Partial<NavigatorScreenParams<SubjectTabs>>;
  /** Takes `subjectId` for a new meeting, and `meetingId` to edit one. */
  MeetingForm: { subjectId?: string; meetingId?: string };
  /** `find` is a search query to scroll to. `pdf` is an attachment to show, at `page` when beside the note. */
  Meeting: { meetingId: string; find?: string; pdf?: string; page?: number };
  PdfViewer: { attachmentId: string; page?: number; find?: string };
  Search: { q?: string; subjectId?: string } | undefined;
  AllTodos: undefined;
  /** Takes `subjectId` for a new item, and `todoId` to edit one. */
  TodoForm: { subjectId?: string; todoId?: string };
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the same
    interface RootParamList extends Routes {}
  }
}

const withPage = { parse: { page: Number } };

export const ROUTE_PATHS = {
  SignIn: 'sign-in',
  ResetPassword: 'reset',
  Subjects: '',
  SubjectForm: 'subjects/form',
  Subject: { path: 'subjects/:subjectId', screens: { Meetings: '', Todos: 'todos' } },
  MeetingForm: 'meetings/form',
  Meeting: { path: 'meetings/:meetingId', ...withPage },
  PdfViewer: { path: 'pdfs/:attachmentId', ...withPage },
  Search: 'search',
  AllTodos: 'todos',
  TodoForm: 'todos/form',
  Settings: 'settings',
} as PathConfigMap<Routes>;
