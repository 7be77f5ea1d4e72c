"""Keyword rules that stand in for a language model."""

import re

from ledgerline.modules.receptionist.extraction import (
    MAX_REASON_LENGTH,
    MessageFields,
    MessageInput,
)
from ledgerline.modules.receptionist.models import Urgency
from ledgerline.modules.summaries.generation import (
    MAX_ITEM_COUNT,
    MAX_ITEM_LENGTH,
    SummaryInput,
    SummaryOutput,
)
from ledgerline.modules.transcripts.schemas import Speaker

DIGIT_WORDS = ["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
MIN_KEY_POINT_WORD_COUNT = 6
_PROMISE = re.compile(r"^(?:I|We)(?: will|['’]ll) (.+?)\.?$", re.IGNORECASE)
_INTRODUCTION = re.compile(r"\b(?:(?i:my name is) (\w+(?: \w+)?)|(?i:this is) ([A-Z]\w+ [A-Z]\w+))")
_PHONE_NUMBER = re.compile(r"\+?\d[\d ().-]{8,18}\d")
_LOW_URGENCY = re.compile(r"\b(not urgent|no rush|no hurry)\b", re.IGNORECASE)
_HIGH_URGENCY = re.compile(r"\b(urgent|today|right away|as soon as)\b", re.IGNORECASE)
_THIRD_PERSON_PHRASES = {
    r"\bI(?: would|['’]d) like\b": "{name} would like",
    r"\bI(?: am|['’]m)\b": "{name} is",
    r"\bI (also )?(want|need|plan)\b": r"{name} \1\2s",
    r"\bI have\b": "{name} has",
    r"\bI\b": "{name}",
    r"\b(my|our)\b": "their",
    r"\b(My|Our)\b": "Their",
}


def summarize_transcript(summary_input: SummaryInput) -> SummaryOutput:
    """Promises become next steps, and the client's longer statements become key points."""
    earlier = summary_input.earlier_summary
    key_points = list(earlier.key_points) if earlier else []
    next_steps = list(earlier.next_steps) if earlier else []
    sentences = [
        (line.speaker, sentence)
        for line in summary_input.transcript
        for sentence in _split_sentences(line.text)
    ]
    for speaker, sentence in sentences:
        if speaker == summary_input.author:
            if promise := _PROMISE.match(sentence):
                next_steps.append(promise[1][0].upper() + promise[1][1:])
        elif len(sentence.split()) >= MIN_KEY_POINT_WORD_COUNT and not sentence.endswith("?"):
            statement = _convert_to_third_person(sentence, speaker)
            (next_steps if _PROMISE.match(sentence) else key_points).append(statement.rstrip("."))
    key_points = key_points or [sentence.rstrip(".") for _, sentence in sentences[:1]]
    return SummaryOutput(
        key_points=[f"{point.rstrip('.')}."[:MAX_ITEM_LENGTH] for point in key_points][
            :MAX_ITEM_COUNT
        ],
        next_steps=[step[:MAX_ITEM_LENGTH] for step in next_steps[:MAX_ITEM_COUNT]],
    )


def extract_message(message_input: MessageInput) -> MessageFields:
    """The reason is the longest sentence that holds no phone number."""
    replies = [each.text for each in message_input.transcript if each.speaker is Speaker.REMOTE]
    text = " ".join(replies)
    sentences = [sentence for reply in replies for sentence in _split_sentences(reply)]
    reasons = [sentence for sentence in sentences if not _find_phone_number(sentence)]
    introduction = _INTRODUCTION.search(text)
    if _LOW_URGENCY.search(text):
        urgency = Urgency.LOW
    else:
        urgency = Urgency.HIGH if _HIGH_URGENCY.search(text) else Urgency.NORMAL
    return MessageFields(
        caller_name=(introduction[1] or introduction[2]).title() if introduction else None,
        reason=max(reasons or sentences, key=len)[:MAX_REASON_LENGTH],
        callback_number=_find_phone_number(text),
        urgency=urgency,
    )


def _split_sentences(text: str) -> list[str]:
    return re.split(r"(?<=[.?!])\s+", text)


def _convert_to_third_person(sentence: str, name: str) -> str:
    for pattern, replacement in _THIRD_PERSON_PHRASES.items():
        sentence = re.sub(pattern, replacement, sentence)
    return sentence.replace("{name}", name)


def _find_phone_number(text: str) -> str | None:
    for digit, word in enumerate(DIGIT_WORDS):
        text = re.sub(rf"\b{word}\b", str(digit), text, flags=re.IGNORECASE)
    match = _PHONE_NUMBER.search(text)
    return match[0] if match else None
