"""The tools of both engines. A tool reads as its caller and may return a proposal; none writes."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from crewday.assistant.dialog import Question, Reply, ToolCall, UnresolvedArgumentError
from crewday.assistant.tools import (
    calendar_proposals,
    calendar_reads,
    chats,
    day_planning,
    search,
    task_proposals,
    task_reads,
)
from crewday.assistant.tools.context import Arguments, ToolContext


@dataclass(frozen=True)
class Tool:
    run: Callable[[ToolContext, Any], Awaitable[Reply]]
    arguments_schema: type[Arguments]
    # For the model engine. Kept short: all tools must fit a 4k context beside the conversation.
    description: str


READ_TOOLS = {
    "get_day_plan": Tool(task_reads.get_day_plan, task_reads.DayPlanArguments, "The user's plan for a day."),
    "list_tasks": Tool(
        task_reads.list_tasks, task_reads.TaskListArguments, "Open tasks. The days filter deadlines."
    ),
    "get_logged_time": Tool(
        task_reads.get_logged_time, task_reads.LoggedTimeArguments, "Time logged in a period."
    ),
    "list_meetings": Tool(
        calendar_reads.list_meetings, calendar_reads.MeetingListArguments, "Meetings in a period."
    ),
    "list_absences": Tool(calendar_reads.list_absences, calendar_reads.PersonPeriodArguments, "Who is away."),
    "find_free_slot": Tool(
        calendar_reads.find_free_slot,
        calendar_reads.FreeSlotArguments,
        "When the user and people are all free.",
    ),
    "list_unread_chats": Tool(chats.list_unread_chats, Arguments, "The user's unread chats."),
    "get_digest": Tool(chats.get_digest, Arguments, "What the user missed: chats and task changes."),
    "search_workspace": Tool(
        search.search_records, search.SearchArguments, "Search all records by keywords."
    ),
}
PROPOSAL_TOOLS = {
    "create_task": Tool(
        task_proposals.propose_task, task_proposals.CreateTaskArguments, "Propose a new task."
    ),
    "assign_task": Tool(
        task_proposals.propose_assignment, task_proposals.AssignTaskArguments, "Propose a task's performer."
    ),
    "reschedule_task": Tool(
        task_proposals.propose_deadline, task_proposals.RescheduleTaskArguments, "Propose a task's deadline."
    ),
    "complete_task": Tool(
        task_proposals.propose_completion, task_proposals.TaskArguments, "Propose marking a task done."
    ),
    "plan_day": Tool(day_planning.propose_day_plan, Arguments, "Propose tasks for today's plan."),
    "start_timer": Tool(
        task_proposals.propose_timer, task_proposals.TaskArguments, "Propose starting the timer."
    ),
    "schedule_meeting": Tool(
        calendar_proposals.propose_meeting, calendar_proposals.MeetingArguments, "Propose a meeting."
    ),
    "request_absence": Tool(
        calendar_proposals.propose_absence, calendar_proposals.AbsenceArguments, "Propose the user's absence."
    ),
    "send_message": Tool(
        chats.propose_message, chats.SendMessageArguments, "Propose a message to a person or chat."
    ),
}
TOOLS = READ_TOOLS | PROPOSAL_TOOLS


async def run_tool(context: ToolContext, call: ToolCall) -> Reply:
    """Run the tool `call.name`. Raises pydantic's ValidationError if `call.arguments` are invalid."""
    tool = TOOLS[call.name]
    arguments = tool.arguments_schema.model_validate(call.arguments)
    try:
        return await tool.run(context, arguments)
    except UnresolvedArgumentError as error:
        known_arguments = arguments.model_dump(mode="json", exclude_unset=True)
        if error.remaining_items is not None:
            known_arguments[error.argument_name] = error.remaining_items
        question = Question(
            call=ToolCall(name=call.name, arguments=known_arguments),
            argument_name=error.argument_name,
            choices=error.choices,
        )
        return Reply(error.text, question=question)
