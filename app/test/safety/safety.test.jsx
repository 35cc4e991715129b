import { RATE_LIMITED } from '@amikina/rules/refusals';
import { screen } from '@testing-library/react-native';
import { BlockDialog } from '../../src/features/safety/components/BlockDialog';
import { ReportSheet } from '../../src/features/safety/components/ReportSheet';
import {
  buildId,
  buildPhoto,
  createTestPhone,
  enterText,
  pressControl,
  renderApp,
  renderInSession,
} from '../support';

const mia = {
  id: buildId(),
  firstName: 'Mia',
  photo: buildPhoto(),
  createdAt: '2027-03-01T12:00:00Z',
};

const listBodies = (phone, route) =>
  phone.api.listRequests(route).map(request => request.body);

describe('ReportSheet', () => {
  const renderReportSheet = async () => {
    const phone = createTestPhone();
    await renderInSession(
      phone,
      <ReportSheet
        isVisible
        targetType="user"
        targetId={mia.id}
        member={mia}
        onClose={jest.fn()}
      />,
    );
    return phone;
  };

  test('requires a reason', async () => {
    const phone = await renderReportSheet();
    await pressControl('Send report');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(listBodies(phone, 'POST /reports')).toEqual([]);
  });

  test('sends the reason and the note', async () => {
    const phone = await renderReportSheet();
    await pressControl('Spam', 'radio');
    await enterText('What happened? (optional)', 'She sells things.');
    await pressControl('Send report');
    expect(listBodies(phone, 'POST /reports')).toEqual([
      {
        targetType: 'user',
        targetId: mia.id,
        reason: 'spam',
        note: 'She sells things.',
      },
    ]);
  });

  test('keeps the note when the server refuses', async () => {
    const phone = await renderReportSheet();
    phone.api.refuseNext('POST /reports', RATE_LIMITED);
    await pressControl('Spam', 'radio');
    await enterText('What happened? (optional)', 'She sells things.');
    await pressControl('Send report');
    expect(screen.getByText(RATE_LIMITED.message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('She sells things.')).toBeOnTheScreen();
  });

  test('offers to block after the report is sent', async () => {
    const phone = await renderReportSheet();
    await pressControl('Harassment', 'radio');
    await pressControl('Send report');
    await pressControl('Block Mia too');
    expect(listBodies(phone, 'POST /blocks')).toEqual([{ userId: mia.id }]);
  });
});

describe('BlockDialog', () => {
  test('does not call onBlocked when the request fails', async () => {
    const phone = createTestPhone();
    const onBlocked = jest.fn();
    await renderInSession(
      phone,
      <BlockDialog
        isVisible
        member={mia}
        onClose={jest.fn()}
        onBlocked={onBlocked}
      />,
    );
    phone.api.refuseNext('POST /blocks', { status: 0 });
    await pressControl('Block');
    expect(onBlocked).not.toHaveBeenCalled();
    expect(screen.getByText(/We can’t reach Amikina/)).toBeOnTheScreen();
  });
});

describe('BlockedMembersScreen', () => {
  test('removes a member after she is unblocked', async () => {
    const phone = createTestPhone();
    phone.api.state.blocks = [mia];
    await renderApp(phone, { screen: 'BlockedMembers' });
    await pressControl('Unblock Mia');
    await pressControl('Unblock');
    expect(phone.api.state.blocks).toEqual([]);
    expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('MyReportsScreen', () => {
  test('shows the status of a report', async () => {
    const phone = createTestPhone();
    phone.api.state.reports = [
      {
        id: buildId(),
        targetType: 'user',
        targetName: 'Mia',
        reason: 'spam',
        status: 'actioned',
        createdAt: mia.createdAt,
      },
    ];
    await renderApp(phone, { screen: 'MyReports' });
    expect(screen.getByText('Profile · Mia')).toBeOnTheScreen();
    expect(screen.getByText('Action taken')).toBeOnTheScreen();
  });
});
