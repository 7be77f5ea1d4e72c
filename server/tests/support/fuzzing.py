"""Seeded fuzzing. A hang fails through pytest's timeout, so no test depends on a duration."""

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st

fuzz_settings = settings(
    max_examples=200,
    derandomize=True,
    deadline=None,
    database=None,
    # Shrinking a failure can take minutes.
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=30),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3)
    ),
    max_leaves=5,
)


def join_tokens(tokens):
    """Text made of a format's own tokens, which reaches further than random characters."""
    return st.lists(st.sampled_from(tokens) | st.text(max_size=2), max_size=8).map("".join)


@st.composite
def mutate_bytes(draw, originals):
    """Replace up to three short ranges of a value from `originals` with arbitrary bytes."""
    content = draw(originals)
    for _ in range(draw(st.integers(0, 3))):
        start = draw(st.integers(0, len(content)))
        end = start + draw(st.integers(0, 12))
        content = content[:start] + draw(st.binary(max_size=6)) + content[end:]
    return content


def mutate_fields(valid_object):
    """Omit each field of `valid_object`, keep it, or replace it with any JSON value."""
    changes = st.dictionaries(st.sampled_from(sorted(valid_object)), json_values, max_size=2)
    omissions = st.sets(st.sampled_from(sorted(valid_object)), max_size=1)
    return st.builds(
        lambda changed, omitted: {
            key: value for key, value in (valid_object | changed).items() if key not in omitted
        },
        changes,
        omissions,
    )
