"""Turns the decision form of a report's or a member's page into a call of the moderation service."""

from porchlight.backoffice.forms import FormState
from porchlight.core.context import Context
from porchlight.core.errors import ApiError, FieldError, InvalidRequestError
from porchlight.models.moderation import AuditAction
from porchlight.modules.moderation import service
from porchlight.modules.moderation.content import Target
from porchlight.modules.moderation.decisions import BirthDateCorrection, Decision, SuspensionDecision
from porchlight.modules.moderation.service import Case

_INVALID_ACTION = FieldError(field="action", reason="not an action of this page")


async def _dispatch_action(context: Context, case: Case, target: Target, action: object, form: FormState) -> None:
    match action:
        case AuditAction.DISMISS if case.report is not None:
            if decision := form.validate(Decision):
                await service.dismiss_reports(context, case, target, decision)
        case AuditAction.HIDE | AuditAction.RESTORE:
            if decision := form.validate(Decision):
                await service.change_visibility(context, case, target, decision, is_hidden=action == AuditAction.HIDE)
        case AuditAction.SUSPEND:
            if suspension := form.validate(SuspensionDecision):
                await service.suspend_member(context, case, suspension)
        case AuditAction.REINSTATE:
            if decision := form.validate(Decision):
                await service.reinstate_member(context, case, decision)
        case AuditAction.CORRECT_BIRTH_DATE:
            if correction := form.validate(BirthDateCorrection):
                await service.correct_birth_date(context, case, correction)
        case _:
            raise InvalidRequestError(_INVALID_ACTION)


async def apply_action(context: Context, case: Case, target: Target, form: FormState) -> AuditAction | None:
    """Return the action that was applied, or None after recording on `form` why it was not."""
    action = form.values.get("action")
    try:
        await _dispatch_action(context, case, target, action, form)
    except ApiError as error:
        form.add_refusal(error)
    return None if form.errors else AuditAction(str(action))
